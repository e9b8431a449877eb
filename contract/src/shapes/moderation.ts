import { z } from 'zod';
import { idSchema } from './common';

export const targetTypes = ['topic', 'comment'] as const;

export const targetRefSchema = z.object({ targetType: z.enum(targetTypes), targetId: idSchema });
export type TargetRef = z.infer<typeof targetRefSchema>;

/** Enough reports, a moderator, a held word, or its author's suspension. */
export const hideCauses = ['reports', 'moderator', 'held', 'suspension'] as const;
export type HideCause = (typeof hideCauses)[number];

export const decisionActions = ['hide', 'unhide', 'dismiss', 'suspend', 'unsuspend'] as const;
export type DecisionAction = (typeof decisionActions)[number];
