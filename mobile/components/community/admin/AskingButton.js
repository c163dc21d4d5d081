import { useState } from 'react';
import Button from '../../ui/Button';
import ConfirmModal from '../../ui/ConfirmModal';

/** A card's button for a write that is first confirmed. */
export default function AskingButton({ title, question, message, destructive, onConfirm }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        title={title}
        variant={destructive ? 'destructive' : 'secondary'}
        compact
        grow
        writes
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmModal
          title={question}
          message={message}
          confirmTitle={title}
          destructive={destructive}
          onConfirm={onConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
