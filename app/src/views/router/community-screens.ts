import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { StackRoutes } from '~/lib/nav/routes';
import { CommunityScene } from '~/views/scenes/community';
import { AboutScene } from '~/views/scenes/community/about';
import { CategoriesScene } from '~/views/scenes/community/categories';
import { DomainsScene } from '~/views/scenes/community/domains';
import { HeldWordsScene } from '~/views/scenes/community/held-words';
import { ModeratorsScene } from '~/views/scenes/community/moderators';
import { UsageScene } from '~/views/scenes/usage';

interface Entry {
  name: keyof StackRoutes;
  scene: ComponentType;
  title: string;
}

/** The community's settings, and the screens that its rows open. */
export function communityScreens(t: TFunction): Entry[] {
  return [
    { name: 'Community', scene: CommunityScene, title: t('Community') },
    { name: 'CommunityAbout', scene: AboutScene, title: t('Name and rules') },
    { name: 'Categories', scene: CategoriesScene, title: t('Categories') },
    { name: 'Domains', scene: DomainsScene, title: t('Who can join') },
    { name: 'Moderators', scene: ModeratorsScene, title: t('Moderators') },
    { name: 'HeldWords', scene: HeldWordsScene, title: t('Held words') },
    { name: 'Usage', scene: UsageScene, title: t('Participation') },
  ];
}
