export {Deferred} from './basics/Deferred';
export {Gradient} from './basics/Gradient';
export {Icon, type IconName} from './basics/Icon';
export {IconTile} from './basics/IconTile';
export {Column, Row} from './basics/layout';
export {Logo} from './basics/Logo';
export {Text} from './basics/Text';
export {Touchable} from './basics/Touchable';

export {Card, Inset} from './cards/Card';
export {DividedList} from './cards/DividedList';
export {EMPTY_VALUE, FactList, FactRow} from './cards/FactList';
export {GradientPanel} from './cards/GradientPanel';
export {ItemHeader} from './cards/ItemHeader';
export {ListCard} from './cards/ListCard';
export {MenuCard} from './cards/MenuCard';
export {SectionCard} from './cards/SectionCard';

export {ActionTile} from './controls/ActionTile';
export {Button, ButtonRow, type ButtonProps} from './controls/Button';
export {Chip} from './controls/Chip';
export {FilterChips} from './controls/FilterChips';
export {IconButton} from './controls/IconButton';
export {MenuRow, SwitchRow} from './controls/MenuRow';
export type {Option} from './controls/Option';
export {SearchField} from './controls/SearchField';
export {Segments} from './controls/Segments';

export {ConfirmProvider, useConfirm} from './dialogs/confirmation';
export {Dialog} from './dialogs/Dialog';
export {useOpenDialog} from './dialogs/DialogHost';
export {PickerDialog} from './dialogs/PickerDialog';

export {Notice} from './feedback/Notice';
export {ProblemNotice} from './feedback/ProblemNotice';
export {ProgressBar} from './feedback/ProgressBar';
export {Spinner} from './feedback/Spinner';
export {EmptyState, ErrorState, LoadingState} from './feedback/states';
export {StatusPill, type Status} from './feedback/StatusPill';
export {SyncMarker, SyncNotice} from './feedback/SyncMarker';
export {ToastHost} from './feedback/ToastHost';
export {useToast} from './feedback/useToast';

export {SegmentsField, SelectField, SwitchField} from './forms/choiceFields';
export {DateField, DateTimeField} from './forms/dateFields';
export {FieldFrame} from './forms/FieldFrame';
export {
  FormDialog,
  FormError,
  FormScreen,
  SubmitButton,
} from './forms/formFrames';
export {Input, INPUT_KINDS} from './forms/Input';
export {Select} from './forms/Select';
export {SelectButton} from './forms/SelectButton';
export {SuggestionField} from './forms/SuggestionField';
export {NumberField, TextField} from './forms/textFields';
export {useAppForm, type AppForm} from './forms/useAppForm';
export {useFormField, type FieldProps} from './forms/useFormField';
export {useLeaveGuard} from './forms/useLeaveGuard';
export {useWriteForm} from './forms/useWriteForm';

export {DetailScreen} from './frames/DetailScreen';
export {ListScreen} from './frames/ListScreen';
export {MessageScreen, MissingRecordScreen} from './frames/MessageScreen';
export {RecordList} from './frames/RecordList';
export {SyncBadge} from './frames/SyncBadge';
export {useSyncSummary} from './frames/useSyncSummary';

export type {Tone} from '../theme/colors';
