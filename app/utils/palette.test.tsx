import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {act, render, screen} from '@testing-library/react-native';
import {colorScheme} from 'react-native-css';
import {Card} from '@/components/blocks/Card/Card';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {PALETTES} from './palette';

const luminance = (hex) => [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
  const value = parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
  return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
}, 0);
const contrast = (a, b) => (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];

  test('keeps text at a contrast of 4.5 and kinds at 3', () => {
    const pairs = ['ink', 'muted', 'link'].flatMap((text) => [[text, 'page'], [text, 'card']]);
    for (const [text, ground] of [...pairs, ['ink', 'well'], ['muted', 'well'], ['white', 'accent']]) {
      expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
    }
    for (const {color} of Object.values(ENTRY_KINDS)) expect(contrast(color, palette.card)).toBeGreaterThanOrEqual(3);
  });

  test('reaches native styles through class names', async () => {
    render(
      <Card testID="card">
        <Typography variant="heading">Walk</Typography>
        <TextButton label="Retry" onPress={() => {}} />
      </Card>,
    );
    await act(async () => colorScheme.set(scheme));
    expect(screen.getByText('Walk')).toHaveStyle({fontSize: 18, fontWeight: 700});
    expect(screen.getByText('Retry')).toHaveStyle({color: palette.link});
    expect(screen.getByTestId('card')).toHaveStyle({padding: 15, borderRadius: 10, gap: 10});
    expect(screen.getByRole('button', {name: 'Retry'})).toHaveStyle({minHeight: 44});
  });
});
