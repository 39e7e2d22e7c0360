import { createSlice } from '@reduxjs/toolkit';

export const cruiseSlice = createSlice({ name: 'cruise', initialState: {}, reducers: {} });
