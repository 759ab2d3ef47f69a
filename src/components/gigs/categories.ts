import { CATEGORY_LABELS } from '../../rules/labels';
import { GIG_CATEGORIES, type GigCategory } from '../../rules/records';
import type { IconName } from '../ui/GlyphIcon';
import { createOptions } from '../ui/options';

export const CATEGORY_OPTIONS = createOptions(GIG_CATEGORIES, CATEGORY_LABELS);

export const CATEGORY_ICONS: Record<GigCategory, IconName> = {
  design: 'palette-outline',
  development: 'code-tags',
  writing: 'pencil-outline',
  marketing: 'bullhorn-outline',
  media: 'camera-outline',
  admin: 'clipboard-text-outline',
  trades: 'hammer-wrench',
  other: 'shape-outline',
};
