import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n/create-i18n';
import { useAppDispatch } from '../../redux/hooks';
import { settingsChanged } from '../../redux/reducers/settings-reducer';
import { ChoicePills } from './ChoicePills';

export function LanguageSwitch({ isLarge }: { isLarge?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  return (
    <ChoicePills
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      isLarge={isLarge}
      onChange={language => dispatch(settingsChanged({ language }))}
    />
  );
}
