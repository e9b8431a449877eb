/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const secondTap = { withinMs: 300, withinPoints: 16 };
