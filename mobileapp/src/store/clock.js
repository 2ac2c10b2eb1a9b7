import { loadClock } from "../services/clock";
import { loadDay, loadNightsPage, markDay, saveSleep, suggestNight } from "../services/sleep";
import { writeLeftOutMark } from "../storage/dayMarks";
import { deleteManualSleep } from "../storage/sleepSessions";
import { api } from "./api";

const NIGHT_TAGS = ["Sleep", "DayMarks", "User"];

export const {
  useClockQuery,
  useNightsInfiniteQuery,
  useDayQuery,
  useSuggestedNightQuery,
  useSaveSleepMutation,
  useDeleteSleepMutation,
  useMarkDayMutation,
  useLeaveNightOutMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    clock: build.query({
      query: (now) => (account) => loadClock(account, now),
      providesTags: [...NIGHT_TAGS, "Meals"],
    }),
    nights: build.infiniteQuery({
      query:
        ({ queryArg: today, pageParam: lastDate }) =>
        (account) =>
          loadNightsPage(account, lastDate ?? today),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.earlierDate,
      },
      providesTags: NIGHT_TAGS,
    }),
    day: build.query({
      query: (date) => (account) => loadDay(account, date),
      providesTags: NIGHT_TAGS,
    }),
    // No tags: a sync must not move a form that the user is filling in.
    suggestedNight: build.query({
      query: (latestDate) => (account) => suggestNight(account, latestDate),
    }),
    saveSleep: build.mutation({
      query: (sleep) => (account) => saveSleep(account, sleep),
      invalidatesTags: ["Sleep", "DayMarks", "Scores"],
    }),
    deleteSleep: build.mutation({
      query: (id) => (account) => deleteManualSleep(account.database, id),
      invalidatesTags: ["Sleep", "Scores"],
    }),
    markDay: build.mutation({
      query: (mark) => (account) => markDay(account, mark),
      invalidatesTags: ["DayMarks"],
    }),
    leaveNightOut: build.mutation({
      query: (mark) => (account) => writeLeftOutMark(account.database, mark.date, mark.leftOut),
      invalidatesTags: ["DayMarks"],
    }),
  }),
});
