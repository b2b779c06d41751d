export const MIN_LAYER_COUNT = 2;
export const MAX_LAYER_COUNT = 5;
export const MAX_BIND_RUNE_NAME_LENGTH = 60;

// A layer's offset runs from -MAX_OFFSET, the top of the stave, to MAX_OFFSET, its foot.
export const MAX_OFFSET = 6;

// A bind rune is drawn around the origin, with its stave on x = 0.
export const STAVE_LENGTH = 100;
export const FRAME_RADIUS = 66;
export const BIND_RUNE_STROKE_WIDTH = 2.6;
// Runes shrink from this scale until they fit on the stave one below another.
export const MAX_RUNE_SCALE = 0.58;
// From this many runes, one-sided runes are paired back to back to reduce the height.
export const MIN_PAIRED_LAYER_COUNT = 3;
// In rune units: how much bare stave a rune keeps beyond its twigs. Without it, Nauthiz at the
// end of the stave would lose its form.
export const STAVE_OVERHANG = 16;
// Kenaz has no stave of its own, and joins the shared one at its point.
export const RUNE_SHIFTS_X = { 'elder-kenaz': 18 };
