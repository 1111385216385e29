import { scrollTo } from "../input/scrolling";
import { strict } from "../native-calls";
import { adopt } from "../realm";
import type { RunningApp } from "../running-app";
import type { Props, View } from "./view";

type Dispatch = (handle: unknown, type: string, event: unknown) => void;
type Measured = (...figures: number[]) => void;

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const DISCRETE = /^top(Touch(Start|End|Cancel)|Change|Focus|Blur|SubmitEditing)$/;
/** They draw a ripple, or put a control back to its props, which are all that the host shows. */
const UNSEEN_COMMANDS = [
  "hotspotUpdate",
  "setPressed",
  "setTextAndSelection",
  "setValue",
  "setNativeValue",
];

function cloned(view: View, children: View[], changes?: Props): View {
  return { ...view, children, props: changes ? { ...view.props, ...changes } : view.props };
}

/** The native half of React Native's renderer. */
export class Fabric {
  /** JavaScript holds the touch, and has told scroll views to leave it alone. */
  blocksScrolling = false;
  /** The view that the screen reader was last taken to. */
  readerFocus?: number;
  private dispatch?: Dispatch;
  private priority = PRIORITY.default;

  constructor(private readonly app: RunningApp) {
    app.realm.nativeFabricUIManager = strict(app, "FabricUIManager", this.manager());
  }

  send(view: View, type: string, event: object = {}): void {
    const { loop, realm } = this.app;
    loop.later(() => {
      this.priority = DISCRETE.test(type) ? PRIORITY.discrete : PRIORITY.default;
      try {
        this.dispatch?.(view.handle, type, adopt(realm, { ...event, target: view.tag }));
      } finally {
        this.priority = PRIORITY.default;
      }
    });
  }

  measure = (view: View, done: Measured): void => {
    const { x, y, width, height } = this.app.tree.boxOf(view);
    const frame = this.app.tree.frameOf(view);
    done(frame.x, frame.y, width, height, x, y);
  };

  measureInWindow = (view: View, done: Measured): void => {
    const { x, y, width, height } = this.app.tree.boxOf(view);
    done(x, y, width, height);
  };

  measureLayout = (view: View, ancestor: View, failed: () => void, done: Measured): void => {
    const { tree } = this.app;
    const { width, height } = tree.boxOf(view);
    const lineage = tree.lineage(view);
    const depth = lineage.findIndex(({ tag }) => tag === ancestor.tag);
    if (depth < 0) return failed();
    const along = (axis: "x" | "y"): number =>
      lineage.slice(0, depth).reduce((sum, step) => sum + tree.frameOf(step)[axis], 0);
    done(along("x"), along("y"), width, height);
  };

  private obey(view: View, command: string, [x, y]: unknown[]): void {
    const { app } = this;
    if (command === "focus") app.keyboard.focus(view);
    else if (command === "blur") app.keyboard.blur(view);
    else if (command === "scrollTo") scrollTo(app, view, { x: Number(x), y: Number(y) });
    else if (command === "scrollToEnd") scrollTo(app, view, { x: Infinity, y: Infinity });
    else if (!UNSEEN_COMMANDS.includes(command)) {
      app.report(`The command ${command} of ${view.kind} has no stand-in.`);
    }
  }

  private manager(): object {
    const { tree, loop } = this.app;
    return {
      createNode: (tag: number, kind: string, _: number, props: Props | null, handle: unknown) => ({
        ...{ tag, kind, props: props ?? {}, handle, children: [] },
        // How react-native-worklets knows a native object, which it passes on without copying.
        REANIMATED_MAGIC_KEY: true,
      }),
      cloneNode: (view: View) => cloned(view, [...view.children]),
      cloneNodeWithNewChildren: (view: View, children: View[] = []) => cloned(view, children),
      cloneNodeWithNewProps: (view: View, props: Props) => cloned(view, [...view.children], props),
      cloneNodeWithNewChildrenAndProps: (view: View, ...rest: [Props] | [View[], Props]) =>
        rest.length === 1 ? cloned(view, [], rest[0]) : cloned(view, ...rest),
      createChildSet: () => [],
      appendChild: (parent: View, child: View) => parent.children.push(child),
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_: number, children: View[]) => tree.commit(children),
      registerEventHandler: (dispatch: Dispatch) => (this.dispatch = dispatch),
      findShadowNodeByTag_DEPRECATED: (tag: number) => tree.find(tag),
      measure: this.measure,
      measureInWindow: this.measureInWindow,
      measureLayout: this.measureLayout,
      dispatchCommand: ({ tag }: View, command: string, args: unknown[]) =>
        loop.later(() => {
          const view = tree.find(tag);
          if (view) this.obey(view, command, args);
        }),
      setIsJSResponder: (_: View, responds: boolean, blocks: boolean) =>
        (this.blocksScrolling = responds && blocks),
      sendAccessibilityEvent: ({ tag }: View, event: string) => {
        if (event === "focus") this.readerFocus = tag;
      },
      configureNextLayoutAnimation: (_: object, done: () => void) => loop.later(done),
      unstable_DefaultEventPriority: PRIORITY.default,
      unstable_DiscreteEventPriority: PRIORITY.discrete,
      unstable_ContinuousEventPriority: PRIORITY.continuous,
      unstable_IdleEventPriority: PRIORITY.idle,
      unstable_getCurrentEventPriority: () => this.priority,
    };
  }
}
