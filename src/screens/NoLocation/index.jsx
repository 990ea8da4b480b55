import { useMemberQuery } from '../../api/member';
import { Button, MessageScreen } from '../../components';
import { useMember, useSignOut } from '../../session';

export function NoLocationScreen() {
  const member = useMember();
  const memberQuery = useMemberQuery(member);
  const signOut = useSignOut();
  return (
    <MessageScreen
      icon="storefront-outline"
      title="No location is linked to this account; add one on the web"
      message={`Signed in as ${member.email}`}
      action={{
        label: 'Check again',
        isLoading: memberQuery.isFetching,
        onPress: () => memberQuery.refetch(),
      }}
    >
      <Button
        variant="text"
        label="Sign out"
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </MessageScreen>
  );
}
