import { screen } from '@testing-library/react-native';

import { fontFamilies } from '@/constants/typography';
import { renderScreen } from '@test/render-screen';

import { Text } from './text';

it('draws hanzi inside Latin text in the Chinese font', () => {
  renderScreen(<Text>Verb + 得 + description</Text>);

  expect(screen.getByText('得')).toHaveStyle({ fontFamily: fontFamilies.hanzi });
});

it('marks Chinese text as Chinese for screen readers', () => {
  renderScreen(<Text>等你回来</Text>);

  expect(screen.getByText('等你回来')).toHaveProp('accessibilityLanguage', 'zh-CN');
});
