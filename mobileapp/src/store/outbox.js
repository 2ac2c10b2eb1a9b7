import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";
import { sendOldestPending } from "../services/coach";
import { ServerError } from "../services/server";
import { api } from "./api";
import { coachApi } from "./coach";

export const sendNext = createAsyncThunk(
  "outbox/sendNext",
  async (_, { dispatch, extra: account, rejectWithValue }) => {
    try {
      const status = await sendOldestPending(account);
      if (status) dispatch(api.util.invalidateTags(["Coach"]));
      return status;
    } catch (error) {
      if (error.kind === "limited") {
        const liftsAt = account.device.clock.now() + error.retryAfterSeconds * 1000;
        return rejectWithValue({ kind: "limited", liftsAt });
      }
      if (!(error instanceof ServerError)) account.reportFault(error);
      return rejectWithValue({ kind: "unavailable" });
    }
  },
);

function makeDue(state) {
  state.isDue = true;
  state.problem = null;
}

/**
 * How the sending of coach messages stands. The messages themselves are in the database. `isDue`
 * means that there is a reason to try, which useCoachOutbox acts on. `isOnline` is null until the
 * phone has said.
 */
export const outbox = createSlice({
  name: "outbox",
  initialState: { isOnline: null, isDue: false, isSending: false, problem: null },
  reducers: {
    retryAsked: makeDue,
    networkReported(state, { payload: isOnline }) {
      // Phones also report changes that leave them online, such as a weaker signal.
      if (isOnline && !state.isOnline) makeDue(state);
      state.isOnline = isOnline;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sendNext.pending, (state) => {
        state.isDue = false;
        state.isSending = true;
        state.problem = null;
      })
      .addCase(sendNext.fulfilled, (state, { payload: status }) => {
        state.isSending = false;
        // Another question may be waiting behind this one.
        if (status) makeDue(state);
      })
      .addCase(sendNext.rejected, (state, { payload: problem }) => {
        state.isSending = false;
        state.problem = problem;
      })
      .addMatcher(coachApi.endpoints.queueQuestion.matchFulfilled, makeDue)
      .addMatcher(coachApi.endpoints.giveUpPending.matchFulfilled, makeDue),
});

export const { retryAsked, networkReported } = outbox.actions;
export const selectOutbox = (state) => state.outbox;
