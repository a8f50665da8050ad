import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '../../components/inputs/ChoicePills';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { settingsChanged } from '../../redux/reducers/settings-reducer';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemeSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(state => state.settings.theme);
  return (
    <ChoicePills
      options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
      value={currentTheme}
      onChange={theme => dispatch(settingsChanged({ theme }))}
    />
  );
}
