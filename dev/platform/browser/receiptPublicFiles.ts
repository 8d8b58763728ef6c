/** The files that the preview serves for these stand-ins: path below dev/public, then source path. */
export const RECEIPT_PUBLIC_FILES: Record<string, string> = {};
