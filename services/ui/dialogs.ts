import { ActionSheetIOS, Alert, Platform } from 'react-native';
import type { AlertButton } from 'react-native';
import type {
  ChoiceRequest,
  DialogAction,
  Dialogs,
} from '../../models/services/uiServices';

const ANDROID_BUTTON_LIMIT = 3;

function showActionSheet<Value>({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
}: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise(resolve => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(action => action.label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
      },
      index => resolve(actions[index]?.value ?? null),
    );
  });
}

/** Actions beyond Android's button limit move to a following alert. */
function showAlert<Value>(
  request: ChoiceRequest<Value>,
): Promise<Value | null> {
  const { title, message, actions, cancelLabel = 'Cancel' } = request;
  return new Promise(resolve => {
    const toButton = (action: DialogAction<Value>): AlertButton => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.value),
    });
    const cancelButton: AlertButton = {
      text: cancelLabel,
      style: 'cancel',
      onPress: () => resolve(null),
    };
    const pageSize = ANDROID_BUTTON_LIMIT - 1;
    const moreButton: AlertButton = {
      text: 'More…',
      onPress: () =>
        resolve(showAlert({ ...request, actions: actions.slice(pageSize) })),
    };
    const buttons =
      actions.length > ANDROID_BUTTON_LIMIT
        ? [moreButton, ...actions.slice(0, pageSize).map(toButton)]
        : [cancelButton, ...actions.map(toButton)].slice(-ANDROID_BUTTON_LIMIT);

    Alert.alert(title, message, buttons, {
      cancelable: true,
      onDismiss: () => resolve(null),
    });
  });
}

export const dialogs: Dialogs = {
  choose: request =>
    Platform.OS === 'ios' ? showActionSheet(request) : showAlert(request),
  confirm: async ({ confirmLabel, isDestructive, ...request }) => {
    const choice = await showAlert({
      ...request,
      actions: [{ value: true, label: confirmLabel, isDestructive }],
    });
    return choice ?? false;
  },
  alert: async text => {
    await showAlert({ ...text, actions: [], cancelLabel: 'OK' });
  },
};
