import type { GigCategory } from '../../rules/records';
import type { IconName } from '../ui/GlyphIcon';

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
