import { configureStore, isRejectedWithValue } from "@reduxjs/toolkit";
import { api } from "./api";
import { outbox } from "./outbox";

const isFailedWrite = (action) =>
  isRejectedWithValue(action) && action.meta.arg?.type === "mutation" && action.payload.isFault;

/** The store of one open account. `onFailedWrite` runs whenever a mutation meets a fault. */
export function createStore(account, onFailedWrite) {
  const watchWrites = () => (next) => (action) => {
    if (isFailedWrite(action)) onFailedWrite();
    return next(action);
  };

  return configureStore({
    reducer: { [api.reducerPath]: api.reducer, outbox: outbox.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: account },
        // Both walk every cached row on each action, which slows a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, watchWrites),
    // Batching would hold updates back on a timer, which can outlive the store.
    enhancers: (defaults) => defaults({ autoBatch: false }),
  });
}
