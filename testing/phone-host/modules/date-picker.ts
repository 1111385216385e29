import type { RunningApp } from "../running-app";
import type { StandIn } from "../stand-in";
import { shownViews } from "../views/accessibility";

/** Android's picker is a system dialog, and iOS's is a view of the app's. */
const openDialogs = new WeakMap<RunningApp, (picked: object) => void>();

export function answerPicker(app: RunningApp, when: Date): void {
  const picked = { timestamp: when.getTime(), utcOffset: -when.getTimezoneOffset() };
  const view = shownViews(app.tree).find(({ kind }) => kind === "RNDateTimePicker");
  const answer = openDialogs.get(app);
  openDialogs.delete(app);
  if (view) app.fabric.send(view, "topChange", picked);
  else if (answer) answer(picked);
  else throw new Error("No picker is open.");
}

export const datePicker: StandIn = (app) => {
  const dialog = (action: string): object => ({
    open: async () => ({
      action,
      ...(await new Promise<object>((answer) => openDialogs.set(app, answer))),
    }),
    dismiss: async () => openDialogs.delete(app),
  });
  return {
    turbo: {
      RNCDatePicker: dialog("dateSetAction"),
      RNCTimePicker: dialog("timeSetAction"),
      RNCMaterialDatePicker: {},
      RNCMaterialTimePicker: {},
    },
  };
};
