/**
 * Thunks write through the api, then dispatch. One that fails rejects, and the component that started it says so.
 * @template [Result=Promise<void>]
 * @typedef {import('@reduxjs/toolkit').ThunkAction<Result, RootState, Api, import('@reduxjs/toolkit').UnknownAction>} Thunk
 */

/** @typedef {import('../api/index.js').Api} Api */
/** @typedef {import('./store.js').RootState} RootState */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<RootState, Api, import('@reduxjs/toolkit').UnknownAction>} Dispatch */

export {};
