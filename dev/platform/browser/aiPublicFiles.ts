/** The files that the preview serves for these stand-ins: path below dev/public, then source path. */
export const AI_PUBLIC_FILES: Record<string, string> = {};
