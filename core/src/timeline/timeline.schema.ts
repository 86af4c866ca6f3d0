import { z } from 'zod';
import { fraction, hexColor, timeMs, typedText, uuid } from '../fields';
import { limits } from '../limits';
import { frameRates } from './frames';
import { aspects, fontIds, textAlignments, textBackings, widestRatio } from './options';

const elementId = typedText(1, 64);
const colorAmount = z.number().min(-1).max(1);
const fadeMs = z.int().min(0).max(limits.fadeMs);

/** The CSS filters `brightness(1+b) contrast(1+c) saturate(1+s)`. */
export const colorSchema = z.object({
  brightness: colorAmount.default(0),
  contrast: colorAmount.default(0),
  saturation: colorAmount.default(0),
});

export const clipSchema = z.object({
  id: elementId,
  assetId: uuid,
  inMs: timeMs,
  outMs: timeMs,
  volume: z.number().min(0).max(limits.clipVolume).optional(),
  muted: z.boolean().optional(),
  color: colorSchema.optional().describe('Adds to the color of the whole video'),
});

export const textSchema = z.object({
  id: elementId,
  content: typedText(1, limits.textLength),
  startMs: timeMs,
  endMs: timeMs,
  x: fraction.describe('Centre of the text, from the left of the canvas'),
  y: fraction.describe('Centre of the text, from the top of the canvas'),
  sizePt: z
    .number()
    .min(limits.textSizePt.min)
    .max(limits.textSizePt.max)
    .describe('Pixels on a canvas whose short side is 1080'),
  color: hexColor,
  font: z.enum(fontIds).optional(),
  align: z.enum(textAlignments).optional(),
  backing: z.enum(textBackings).optional(),
  backingColor: hexColor.optional().describe('Unset: black or white, whichever contrasts with the text'),
  wrapWidth: z.number().min(0.1).max(1).optional().describe('Widest line, as a share of the canvas'),
  fadeMs: fadeMs.optional().describe('Length of the fade in, and of the fade out'),
});

export const musicSchema = z.object({
  assetId: uuid,
  volume: fraction,
  fromMs: timeMs.optional().describe('Where in the track the music starts'),
  loop: z.boolean().optional(),
  fadeInMs: fadeMs.optional(),
  fadeOutMs: fadeMs.optional(),
  lowerUnderSpeech: z.boolean().optional(),
});

export const speechSchema = z.object({
  id: elementId,
  text: typedText(1, limits.speechLength),
  voice: typedText(1, 80),
  startMs: timeMs,
  volume: fraction.optional(),
  assetId: uuid.optional(),
});

const canvasSchema = z.object({
  aspect: z.enum(aspects),
  fit: z.enum(['fit', 'fill']),
  fps: z.literal(frameRates),
  sourceRatio: z
    .number()
    .min(1 / widestRatio)
    .max(widestRatio)
    .describe('Width over height of the first video, which aspect `source` means'),
});

/** A timeline as it is stored and edited: every clip has an id, and the canvas is complete. */
export const timelineSchema = z.object({
  canvas: canvasSchema,
  clips: z.array(clipSchema).min(1).max(limits.clips),
  texts: z.array(textSchema).max(limits.texts),
  music: musicSchema.optional(),
  color: colorSchema,
  speech: z.array(speechSchema).max(limits.speechItems),
});

/** A timeline as callers may send it. The server fills in what is missing. */
export const sentTimelineSchema = z.object({
  canvas: canvasSchema.partial().optional(),
  clips: z
    .array(clipSchema.partial({ id: true }))
    .min(1)
    .max(limits.clips),
  texts: timelineSchema.shape.texts.default([]),
  music: musicSchema.nullish(),
  color: colorSchema.prefault({}),
  speech: timelineSchema.shape.speech.default([]),
});

export type Timeline = z.infer<typeof timelineSchema>;
export type SentTimeline = z.infer<typeof sentTimelineSchema>;
export type Canvas = z.infer<typeof canvasSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type TextItem = z.infer<typeof textSchema>;
export type Music = z.infer<typeof musicSchema>;
export type SpeechItem = z.infer<typeof speechSchema>;
export type ColorAdjustment = z.infer<typeof colorSchema>;
