import { useMutation } from '@tanstack/react-query';

import { useRequiredAccount } from '../context/AuthContext';
import type { UserBlock } from '../domain/models';
import { deleteUserBlock, fetchUserBlocks } from '../services/api/commentsApi';
import type { Collection } from '../services/database/documentStore';
import { useCachedResource, type CachedResource } from './useCachedResource';

const USER_BLOCKS: Collection<UserBlock[]> = { name: 'userBlocks', scope: 'account' };

export function useUserBlocksQuery(): CachedResource<UserBlock[]> {
  const { client } = useRequiredAccount();
  return useCachedResource({
    collection: USER_BLOCKS,
    fetchDocument: () => fetchUserBlocks(client),
  });
}

export function useUnblockMutation() {
  const { client, documents } = useRequiredAccount();
  return useMutation({
    // One scope runs the mutations in series, so that none overwrites another's stored list.
    scope: { id: USER_BLOCKS.name },
    async mutationFn(userId: string) {
      await deleteUserBlock(client, userId);
      const blocks = (await documents.get(USER_BLOCKS)) ?? [];
      await documents.put(
        USER_BLOCKS,
        blocks.filter((block) => block.userId !== userId),
      );
    },
  });
}
