import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends FieldFrameProps, Omit<TextBoxProps, 'hasError'> {
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
}

function SecretTextBox(props: TextBoxProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextBox
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailingButton={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hideText' : 'common.showText')}
          tone="neutral"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function TextField({ hint, error, isSecret, ...props }: TextFieldProps): ReactElement {
  const Box = isSecret ? SecretTextBox : TextBox;
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <Box hasError={error !== undefined} {...props} />
    </FieldFrame>
  );
}
