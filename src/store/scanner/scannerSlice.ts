import { createSlice } from '@reduxjs/toolkit';

export const scannerSlice = createSlice({ name: 'scanner', initialState: {}, reducers: {} });
