import { createSlice } from '@reduxjs/toolkit';

export const meetsSlice = createSlice({ name: 'meets', initialState: {}, reducers: {} });
