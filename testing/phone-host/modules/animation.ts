import { FRAME_MS } from "../event-loop";
import type { RunningApp } from "../running-app";
import { accepted, EMITS, type StandIn } from "../stand-in";

type Ended = (result: { finished: boolean; value?: number }) => void;

const SPRING_FRAMES = 30;

/** React Native's own Animated. A value jumps to its end when its time is up. */
function nativeAnimated({ loop }: RunningApp): object {
  const values = new Map<number, number | undefined>();
  const running = new Map<number, { timer: number; ended: Ended }>();
  return {
    ...EMITS,
    ...accepted("startOperationBatch", "finishOperationBatch", "updateAnimatedNodeConfig"),
    ...accepted("startListeningToAnimatedNodeValue", "stopListeningToAnimatedNodeValue"),
    ...accepted("connectAnimatedNodes", "disconnectAnimatedNodes", "dropAnimatedNode"),
    ...accepted("connectAnimatedNodeToView", "disconnectAnimatedNodeFromView"),
    ...accepted("addAnimatedEventToView", "removeAnimatedEventFromView", "restoreDefaultValues"),
    queueAndExecuteBatchedOperations: undefined,
    createAnimatedNode: (tag: number, { value }: { value?: number }) => void values.set(tag, value),
    setAnimatedNodeValue: (tag: number, value: number) => void values.set(tag, value),
    getValue: (tag: number, done: (value?: number) => void) =>
      void loop.later(() => done(values.get(tag))),
    startAnimatingNode(
      id: number,
      tag: number,
      config: { toValue: number; frames?: number[] },
      ended: Ended,
    ) {
      const finish = (): void => {
        running.delete(id);
        values.set(tag, config.toValue);
        ended({ finished: true, value: config.toValue });
      };
      const frames = config.frames?.length ?? SPRING_FRAMES;
      running.set(id, { timer: loop.later(finish, frames * FRAME_MS), ended });
    },
    stopAnimation(id: number) {
      const stopped = running.get(id);
      if (!stopped) return;
      running.delete(id);
      loop.cancel(stopped.timer);
      loop.later(() => stopped.ended({ finished: false }));
    },
  };
}

export const animation: StandIn = (app) => {
  const installs = (name: string, create: () => object) => (): boolean => {
    app.realm[name] = create();
    return true;
  };
  const animated = nativeAnimated(app);
  return {
    turbo: {
      NativeAnimatedModule: animated,
      NativeAnimatedTurboModule: animated,
      RNGestureHandlerModule: app.gestures.module,
      WorkletsModule: {
        ...accepted("start"),
        installTurboModule: installs("__workletsModuleProxy", () => app.ui.worklets(app.realm)),
      },
      ReanimatedModule: {
        installTurboModule: installs("__reanimatedModuleProxy", () => app.ui.reanimated()),
      },
    },
  };
};
