import { z } from 'zod';

/** A path on this server, as returned by POST /media. */
export const mediaUrlSchema = z.string().regex(/^\/media\/[0-9a-f]{32}\.(jpg|mp4)$/);

/** The shape of `media_summaries.summary`. An image has a thumbnail at `<name>.thumb.jpg`. */
export const mediaSchema = z
  .object({
    url: mediaUrlSchema,
    type: z.enum(['image', 'video']),
    width: z.int(),
    height: z.int(),
    durationSeconds: z.int().nullable(),
  })
  .meta({ id: 'Media' });

export type Media = z.output<typeof mediaSchema>;
export type MediaProperties = Omit<Media, 'url'>;
