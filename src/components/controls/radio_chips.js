import {Chip} from './chip';

/** One chip for each of options, of the form {id, name}. The parent is the radiogroup. */
export function RadioChips({options, selectedId, onSelect}) {
  return options.map(({id, name}) => (
    <Chip
      key={id}
      role="radio"
      aria-checked={id === selectedId}
      title={name}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
}
