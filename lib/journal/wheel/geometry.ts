// One geometry for the screen, the touch input and the PDF. Points are relative to the centre,
// with y pointing down. Angles run clockwise from 12 o'clock.

export interface Point {
  x: number;
  y: number;
}

/** The height of a name on the rim, and the space between the rim and the name. */
export const NAME_HEIGHT = 16;
const NAME_GAP = 3;
const TURN = 2 * Math.PI;

function pointAt(angle: number, distance: number): Point {
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function middleAngle(index: number, count: number): number {
  return ((index + 0.5) / count) * TURN;
}

/** Half of a wedge's angle, capped so that a wheel of very few areas still has room for names. */
function halfSpan(count: number): number {
  return Math.PI / Math.max(count, 8);
}

/** The largest radius that leaves every name inside a square of this size. */
export function radiusWithNames(size: number, count: number): number {
  return (size / 2 - NAME_HEIGHT) * Math.cos(halfSpan(count)) - NAME_GAP;
}

export function reachOf(score: number, radius: number): number {
  return (score / 10) * radius;
}

/** The point on a wedge's middle line at this distance from the centre. */
export function wedgePoint(index: number, count: number, distance: number): Point {
  return pointAt(middleAngle(index, count), distance);
}

/** A wedge's outer edge. Drawn in two halves, since one SVG arc cannot close a whole circle. */
export function arcPath(index: number, count: number, reach: number): string {
  const at = (part: number): string => coordinates(pointAt(((index + part) / count) * TURN, reach));
  const arc = `A${reach.toFixed(2)} ${reach.toFixed(2)} 0 0 1 `;
  return `M${at(0)}${arc}${at(0.5)}${arc}${at(1)}`;
}

export function wedgePath(index: number, count: number, reach: number): string {
  return `${arcPath(index, count, reach)}L0 0Z`;
}

/** A whole wedge, drawn in from its edges so that its outline clears the spokes and the rim. */
export function hollowPath(index: number, count: number, radius: number): string {
  const inset = Math.min(3, radius / 20);
  const reach = radius - inset / 2;
  const middle = middleAngle(index, count);
  const half = Math.PI / count - Math.asin(inset / reach);
  const at = (turn: number): string => coordinates(pointAt(middle + turn, reach));
  const arc = `A${reach.toFixed(2)} ${reach.toFixed(2)} 0 0 1 `;
  const tip = pointAt(middle, inset / Math.sin(Math.PI / Math.max(count, 2)));
  return `M${at(-half)}${arc}${at(0)}${arc}${at(half)}L${coordinates(tip)}Z`;
}

/** The lines between all wedges, as one path. */
export function spokesPath(count: number, radius: number): string {
  return Array.from(
    { length: count },
    (_, index) => `M0 0L${coordinates(pointAt((index / count) * TURN, radius))}`,
  ).join("");
}

export interface NamePlace extends Point {
  /** The most that the name may take and still stay within its own wedge's angle. */
  width: number;
  /** Between −90 and 90, so that a name is never upside down. */
  degrees: number;
}

export function namePlace(index: number, count: number, radius: number): NamePlace {
  const inner = radius + NAME_GAP;
  const degrees = ((index + 0.5) / count) * 360;
  return {
    ...wedgePoint(index, count, inner + NAME_HEIGHT / 2),
    width: 2 * inner * Math.tan(halfSpan(count)) - 2,
    degrees: degrees > 270 ? degrees - 360 : degrees > 90 ? degrees - 180 : degrees,
  };
}

/**
 * Where a wedge's figure stands: inside it if `textWidth` fits there, otherwise just beyond. Where
 * there is room, it steps off the arc of an `earlier` score.
 */
export function figurePlace(
  index: number,
  count: number,
  radius: number,
  score: number,
  textWidth: number,
  earlier?: number,
): Point & { inside: boolean } {
  const clearance = Math.max(textWidth, 14) / 2 + 3;
  const nearest = Math.min(clearance / Math.sin(halfSpan(count)), radius - clearance);
  const reach = reachOf(score, radius);
  const inside = reach - clearance >= nearest;
  // Low scores stand out from the hub, where their figures would read as one number.
  const least = inside ? nearest : Math.max(nearest + 8, radius / 3, reach + clearance);
  const most = (inside ? reach : radius) - clearance;
  const usual = inside ? Math.max(least, most - 6) : Math.min(least, most);
  const arc = earlier === undefined ? Infinity : reachOf(earlier, radius);
  const besideArc = Math.abs(arc - usual) < clearance ? [arc - clearance, arc + clearance] : [];
  const distance = besideArc.find((each) => each >= least && each <= most) ?? usual;
  return { ...wedgePoint(index, count, distance), inside };
}

/** The wedge under a point, however far it is from the centre. */
export function wedgeAt({ x, y }: Point, count: number): number {
  "worklet";
  const turns = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return Math.min(count - 1, Math.floor(turns * count));
}

/**
 * The whole score that a finger gives a wedge. A finger that strays sideways keeps its distance
 * from the centre; one that has gone through the centre gives 0.
 */
export function scoreAt({ x, y }: Point, index: number, count: number, radius: number): number {
  "worklet";
  const angle = ((index + 0.5) / count) * 2 * Math.PI;
  const distance = Math.hypot(x, y);
  const along = x * Math.sin(angle) - y * Math.cos(angle);
  return along < -distance / 2 ? 0 : Math.min(10, Math.round((distance / radius) * 10));
}
