// Exports are named so that a module loads on first use. `export *` would load all of them at once.
export { ActionRow, ValueRow } from './ActionRow';
export { Badge, type BadgeTone } from './Badge';
export { Button } from './Button';
export { Card, RowCard, Separator } from './Card';
export { CardList, NO_SCROLL_ANCHORING } from './CardList';
export { Checkbox, CheckIndicator } from './Checkbox';
export { Chip, ChipGroup } from './Chip';
export { ControlledTextField } from './ControlledTextField';
export { EmptyMessage } from './EmptyMessage';
export { ErrorMessage } from './ErrorMessage';
export { FormScrollView, useRevealField } from './FormScrollView';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { joinLabels } from './joinLabels';
export { DeleteDialog } from './overlay/DeleteDialog';
export { ConfirmDialog, Dialog } from './overlay/Dialog';
export { MenuSheet, type MenuOption } from './overlay/MenuSheet';
export {
  OverlayProvider,
  useHasOverlay,
  useOpenOverlay,
  useOverlay,
} from './overlay/OverlayProvider';
export { Sheet, SHEET_GUTTER } from './overlay/Sheet';
export { useDiscardGuard } from './overlay/useDiscardGuard';
export { ProgressRing } from './ProgressRing';
export { SaveActions } from './SaveActions';
export { Screen } from './Screen';
export { ScreenScrollView, useScrollPadding } from './ScreenScrollView';
export { SelectField, type SelectOption } from './SelectField';
export { Snackbar } from './Snackbar';
export { SwitchField } from './SwitchField';
export { TagLine, type Tag } from './TagLine';
export { TextButton } from './TextButton';
export { TextField } from './TextField';
export { ThemedInput } from './ThemedInput';
export { SectionTitle, TitleBar } from './TitleBar';
export { Touchable, type TouchableProps } from './Touchable';
export { Typography } from './Typography';
