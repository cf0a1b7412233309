import { createSlice } from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasSaveFailure: false },
  reducers: {
    saveFailureChanged(state, { payload: hasSaveFailure }) {
      state.hasSaveFailure = hasSaveFailure;
    },
  },
});

export const { saveFailureChanged } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
