import {
  loadHabit,
  loadHabits,
  loadReminders,
  saveHabit,
  setArchived,
  setChecked,
} from "../services/habits";
import { deleteHabit, readHabits } from "../storage/habits";
import { api } from "./api";

export const {
  useHabitsQuery,
  useHabitQuery,
  useArchivedHabitsQuery,
  useRemindersQuery,
  useSaveHabitMutation,
  useSetCheckedMutation,
  useSetArchivedMutation,
  useDeleteHabitMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    habits: build.query({
      query: (today) => (account) => loadHabits(account, today),
      providesTags: ["Habits"],
    }),
    habit: build.query({
      query:
        ({ id, today }) =>
        (account) =>
          loadHabit(account, id, today),
      providesTags: ["Habits"],
    }),
    archivedHabits: build.query({
      query: () => (account) => readHabits(account.database, { archived: true }),
      providesTags: ["Habits"],
    }),
    reminders: build.query({
      query: () => loadReminders,
      providesTags: ["Habits"],
    }),
    saveHabit: build.mutation({
      query: (habit) => (account) => saveHabit(account, habit),
      invalidatesTags: ["Habits"],
    }),
    setChecked: build.mutation({
      query: (check) => (account) => setChecked(account, check),
      invalidatesTags: ["Habits"],
    }),
    setArchived: build.mutation({
      query: (change) => (account) => setArchived(account, change),
      invalidatesTags: ["Habits"],
    }),
    deleteHabit: build.mutation({
      query: (id) => (account) => deleteHabit(account.database, id),
      invalidatesTags: ["Habits"],
    }),
  }),
});

/** Has the phone ask for permission, if it still will, and gives whether reminders are allowed. */
export const askToRemind =
  () =>
  async (dispatch, getState, { device }) => {
    await device.reminders.ask().catch(device.reportError);
    const reread = api.endpoints.reminders.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    });
    const { data } = await dispatch(reread);
    return data?.areAllowed;
  };

export const scheduleReminders = (reminders) => async (dispatch, getState, account) => {
  try {
    await account.scheduleReminders(reminders);
    return { isFault: false };
  } catch (error) {
    account.reportFault(error);
    return { isFault: account.isOpen() };
  }
};
