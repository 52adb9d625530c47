import { NewsComposerScreen } from './NewsComposerScreen';
import { NewsDetailScreen } from './NewsDetailScreen';

export const screens = [
  { name: 'NewsDetail', component: NewsDetailScreen, path: 'news/:newsId' },
  { name: 'NewsComposer', component: NewsComposerScreen },
];

export const listeners = [];
