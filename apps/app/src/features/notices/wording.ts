import type { Params } from '../../navigation/hooks';
import type { ScreenName } from '../../navigation/screens';
import type { IconType } from '../../ui/Icon';

/** A notice in words, and the screen that it opens. */
export interface NoticeWording {
  icon: IconType;
  title: string;
  lines: string[];
  screen: ScreenName;
  params?: Params;
}
