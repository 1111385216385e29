import type { Phone } from "../phone";
import type { RunningApp } from "../running-app";
import type { StandIn } from "../stand-in";
import { shownViews } from "../views/accessibility";

interface Picker {
  startsAt: number;
  answer: (picked: object) => void;
}

const openDialogs = new WeakMap<RunningApp, Picker>();

/** Android's picker is a system dialog, and iOS's is a view of the app's. */
function openPicker(app: RunningApp): Picker | undefined {
  const view = shownViews(app.tree).find(({ kind }) => kind === "RNDateTimePicker");
  if (!view) return openDialogs.get(app);
  const answer = (picked: object): void => app.fabric.send(view, "topChange", picked);
  return { startsAt: Number(view.props.date), answer };
}

/** What the open picker shows, or nothing if none is open. */
export function openPickerDate({ app }: Phone): Date | undefined {
  const picker = openPicker(app);
  return picker && new Date(picker.startsAt);
}

export function answerPicker(app: RunningApp, when: Date): void {
  const picker = openPicker(app);
  if (!picker) throw new Error("No picker is open.");
  openDialogs.delete(app);
  picker.answer({ timestamp: when.getTime(), utcOffset: -when.getTimezoneOffset() });
}

export const datePicker: StandIn = (app) => {
  const dialog = (action: string): object => ({
    async open({ value }: { value: number }) {
      const picked = await new Promise<object>((answer) =>
        openDialogs.set(app, { startsAt: value, answer }),
      );
      return { action, ...picked };
    },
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
