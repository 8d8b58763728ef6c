import type {ReactNode} from 'react';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toast';
import {useAction} from '../../context/useAction';

interface ArchiveCardProps {
  /** What the item is, in lower case: "account". */
  noun: string;
  name: string;
  isArchived: boolean;
  isDeletable: boolean;
  setArchived: (isArchived: boolean) => Promise<void>;
  deleteItem: () => Promise<void>;
  describeError?: (error: unknown) => string | undefined;
  /** Called after the item was archived or restored. */
  onArchiveChange: () => void;
  onDelete: () => void;
}

/** Archives, restores or deletes an account, a category or a tax code. */
export function ArchiveCard(props: ArchiveCardProps): ReactNode {
  const {noun, name, isArchived, isDeletable, describeError} = props;
  const requestConfirmation = useConfirmation();
  const undo = useAction(props.setArchived, {describeError});
  const archive = useAction(props.setArchived, {
    describeError,
    onSuccess(_, isNowArchived) {
      showToast(`${name} ${isNowArchived ? 'archived' : 'restored'}`, {
        title: 'Undo',
        onPress: () => undo.run(!isNowArchived),
      });
      props.onArchiveChange();
    },
  });
  const remove = useAction(props.deleteItem, {
    describeError,
    onSuccess() {
      showToast(`${name} deleted`);
      props.onDelete();
    },
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `No transaction or invoice uses this ${noun}. Deleting it can’t be undone.`,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove.run();
    }
  }

  return (
    <RowCard>
      <ListRow
        title={`${isArchived ? 'Restore' : 'Archive'} ${noun}`}
        titleColor="accent"
        subtitle={
          isArchived
            ? 'Offer it again for new records.'
            : 'Hide it from new records. Your history keeps it.'
        }
        leading={
          <Icon name={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'} color="accent" />
        }
        onPress={() => archive.run(!isArchived)}
      />
      {isDeletable && (
        <ListRow
          title={`Delete ${noun}`}
          titleColor="error"
          leading={<Icon name="trash-can-outline" color="error" />}
          onPress={confirmDelete}
        />
      )}
    </RowCard>
  );
}
