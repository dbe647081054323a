import { endBreak, startBreak } from '../operations/timer/breaks';
import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { discardTimer } from '../operations/timer/discardTimer';
import {
  continuePreviousShift,
  editTimer,
} from '../operations/timer/editTimer';
import { getTimerStatus } from '../operations/timer/getTimerStatus';
import { resumeTimer, undoSwitch } from '../operations/timer/resumeTimer';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useGetActiveTimerQuery,
  useGetTimerStatusQuery,
  useClockInMutation,
  useClockOutMutation,
  useStartBreakMutation,
  useEndBreakMutation,
  useEditTimerMutation,
  useContinuePreviousShiftMutation,
  useDiscardTimerMutation,
  useResumeTimerMutation,
  useUndoSwitchMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getActiveTimer: build.query(
      defineQuery(({ database }) => findActiveTimer(database)),
    ),
    getTimerStatus: build.query(defineQuery(getTimerStatus)),
    clockIn: build.mutation(defineMutation(clockIn)),
    clockOut: build.mutation(defineMutation(context => clockOut(context))),
    startBreak: build.mutation(defineMutation(context => startBreak(context))),
    endBreak: build.mutation(defineMutation(context => endBreak(context))),
    editTimer: build.mutation(defineMutation(editTimer)),
    continuePreviousShift: build.mutation(
      defineMutation(continuePreviousShift),
    ),
    discardTimer: build.mutation(defineMutation(discardTimer)),
    resumeTimer: build.mutation(defineMutation(resumeTimer)),
    undoSwitch: build.mutation(defineMutation(undoSwitch)),
  }),
});
