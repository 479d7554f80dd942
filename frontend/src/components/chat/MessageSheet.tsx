import type { Message } from '@nightlife/contract/schemas/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameOf } from '../../services/format';
import { Button } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { Sheet } from '../ui/Sheet';
import { MessageText } from './MessageText';
import type { MessageHandlers } from './SentMessage';

interface MessageSheetProps {
  message: Message;
  handlers: MessageHandlers;
  onClose: () => void;
}

/** One message in full: a photo uncropped, or a text too long for its bubble. */
export function MessageSheet({ message, handlers, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const name = nameOf(message.sender);
  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          title={t('common.more')}
          onPress={() => handlers.showOptions(message)}
        />
      }
    >
      {message.photoKey && (
        <Photo
          restricted
          size="full"
          photoKey={message.photoKey}
          label={t('chat.photoFrom', { name })}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio }}
        />
      )}
      {message.body ? (
        // A keyboard scrolls only what holds its focus.
        <View tabIndex={0}>
          <MessageText
            selectable
            body={message.body}
            onPressLink={(url) => {
              onClose();
              handlers.openLink(url, message.sender);
            }}
          />
        </View>
      ) : null}
    </Sheet>
  );
}
