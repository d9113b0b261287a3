import type {FC} from 'react';
import {Switch, View} from 'react-native';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {usePalette} from '@/hooks/usePalette';

type ToggleRowProps = {label: string; hint?: string; isOn: boolean; onChange: (isOn: boolean) => void};

// react-native-web's own prop; without it the thumb turns teal.
const WEB_THUMB = {activeThumbColor: '#ffffff'};

export const ToggleRow: FC<ToggleRowProps> = ({label, hint, isOn, onChange}) => {
  const palette = usePalette();
  return (
    <View className="min-h-50 flex-row items-center gap-m">
      <Tappable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} className="flex-1 py-s">
        <Typography>{label}</Typography>
        {hint !== undefined && <Typography variant="caption">{hint}</Typography>}
      </Tappable>
      <View>
        <Switch
          aria-label={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{true: palette.accent, false: palette.muted}}
          thumbColor={palette.white}
          {...WEB_THUMB}
        />
      </View>
    </View>
  );
};
