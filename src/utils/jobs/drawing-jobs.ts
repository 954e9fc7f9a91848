export const DRAWING_JOBS = {};
