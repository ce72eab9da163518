import { MAX_QUERY_LENGTH } from '../domain/search';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'style'> {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange, ...fieldProps }: SearchFieldProps) {
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      icon="search"
      placeholder="Session, coach or activity"
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
