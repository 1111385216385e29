import { keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";
import { descendants } from "../views/view";

/** `drawsNothing` is iOS's failure, which calls back with no picture. */
export const svgOf = keptOnDevice(() => ({ drawsNothing: false }));

/** react-native-svg's `toDataURL`. The "PNG" holds its size and its texts, for a test to read. */
export const svg: StandIn = (app) => ({
  turbo: {
    RNSVGSvgViewModule: {
      toDataURL(tag: number, size: object, done: (base64?: string) => void) {
        const view = app.tree.find(tag);
        if (!view?.kind.startsWith("RNSVGSvgView")) return app.report("toDataURL found no SVG.");
        const texts = descendants(view).flatMap(({ props: { content, inlineSize } }) =>
          content ? { content, setBySystem: Boolean(inlineSize) } : [],
        );
        const file = Buffer.from(JSON.stringify({ ...size, viewWidth: view.props.bbWidth, texts }));
        app.loop.later(() =>
          svgOf(app.device).drawsNothing ? done() : done(file.toString("base64")),
        );
      },
    },
  },
});
