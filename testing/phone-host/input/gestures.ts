import type { RunningApp } from "../running-app";
import type { Point, Props, View } from "../views/view";

const STATE = { undetermined: 0, failed: 1, began: 2, cancelled: 3, active: 4, ended: 5 };
const KINDS = ["PanGestureHandler", "TapGestureHandler"];
const RUNS_AS_WORKLET = 1;
const USUAL_SLOP = 10;

interface Handler {
  id: number;
  kind: string;
  config: Props;
  viewTag?: number;
  delivery?: number;
}

interface Attempt {
  handler: Handler;
  view: View;
  state: number;
}

/** Whether the finger has left the range that a pair of options, such as `failOffsetY`, sets. */
function isPast(config: Props, option: string, moved: Point): boolean {
  const along = (axis: string, distance: number): boolean =>
    distance < Number(config[`${option}${axis}Start`]) ||
    distance > Number(config[`${option}${axis}End`]);
  return along("X", moved.x) || along("Y", moved.y);
}

function verdict({ kind, config }: Handler, moved: Point): "fail" | "activate" | undefined {
  const distance = Math.hypot(moved.x, moved.y);
  if (kind === "TapGestureHandler") return distance > Number(config.maxDist) ? "fail" : undefined;
  if (isPast(config, "failOffset", moved)) return "fail";
  const hasRange = Object.keys(config).some((option) => option.startsWith("activeOffset"));
  const slop = Number(config.minDist ?? (hasRange ? Infinity : USUAL_SLOP));
  return isPast(config, "activeOffset", moved) || distance >= slop ? "activate" : undefined;
}

/** Gesture Handler's native recognisers, for one finger. The first to activate cancels the rest. */
export class Gestures {
  private readonly handlers = new Map<number, Handler>();
  private attempts: Attempt[] = [];
  private start: Point = { x: 0, y: 0 };
  private finger: Point = this.start;

  constructor(private readonly app: RunningApp) {}

  readonly module = {
    install: () => true,
    flushOperations: () => undefined,
    createGestureHandler: (kind: string, id: number, config: Props) => {
      if (!KINDS.includes(kind)) this.app.report(`${kind} has no stand-in.`);
      this.handlers.set(id, { id, kind, config });
    },
    attachGestureHandler: (id: number, viewTag: number, delivery: number) =>
      void Object.assign(this.handlers.get(id) ?? {}, { viewTag, delivery }),
    updateGestureHandler: (id: number, config: Props) =>
      void Object.assign(this.handlers.get(id) ?? {}, { config }),
    dropGestureHandler: (id: number) => void this.handlers.delete(id),
  };

  get isActive(): boolean {
    return this.attempts.some(({ state }) => state === STATE.active);
  }

  /** `lineage` is the touched view and its ancestors. */
  begin(lineage: View[], point: Point): void {
    this.start = this.finger = point;
    const hasRoot = lineage.some(({ kind }) => kind === "RNGestureHandlerRootView");
    const heard = this.app.device.os === "ios" || hasRoot ? lineage : [];
    this.attempts = heard.flatMap((view) =>
      [...this.handlers.values()]
        .filter(({ viewTag, config }) => viewTag === view.tag && config.enabled !== false)
        .map((handler) => ({ handler, view, state: STATE.undetermined })),
    );
    for (const attempt of this.attempts) this.report(attempt, STATE.began);
  }

  move(point: Point): void {
    this.finger = point;
    const moved = { x: point.x - this.start.x, y: point.y - this.start.y };
    for (const attempt of this.attempts) {
      const outcome = attempt.state === STATE.began && verdict(attempt.handler, moved);
      if (outcome === "fail") this.report(attempt, STATE.failed);
      if (outcome === "activate") this.activate(attempt);
      if (attempt.state === STATE.active) this.report(attempt, STATE.active);
    }
  }

  /** Returns whether a gesture took the touch. */
  end(): boolean {
    const tap = this.waiting().find(({ handler }) => handler.kind === "TapGestureHandler");
    if (tap) this.activate(tap);
    const winner = this.attempts.find(({ state }) => state === STATE.active);
    if (winner) this.report(winner, STATE.ended);
    for (const attempt of this.waiting()) this.report(attempt, STATE.failed);
    return winner !== undefined;
  }

  cancelWaiting(): void {
    for (const attempt of this.waiting()) this.report(attempt, STATE.cancelled);
  }

  private waiting(): Attempt[] {
    return this.attempts.filter(({ state }) => state === STATE.began);
  }

  private activate(attempt: Attempt): void {
    this.report(attempt, STATE.active);
    this.cancelWaiting();
  }

  private report(attempt: Attempt, state: number): void {
    const { app, finger, start } = this;
    const { handler, view, state: oldState } = attempt;
    attempt.state = state;
    const box = app.tree.boxOf(view);
    const name = state === oldState ? "onGestureHandlerEvent" : "onGestureHandlerStateChange";
    const event = {
      ...{ handlerTag: handler.id, state, numberOfPointers: 1, velocityX: 0, velocityY: 0 },
      ...{ x: finger.x - box.x, y: finger.y - box.y, absoluteX: finger.x, absoluteY: finger.y },
      ...{ translationX: finger.x - start.x, translationY: finger.y - start.y },
      ...(state !== oldState && { oldState }),
    };
    if (handler.delivery === RUNS_AS_WORKLET) app.ui.send(view.tag, name, event);
    else app.emit(name, event);
  }
}
