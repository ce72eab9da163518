import { ActionCard } from '../../components/ActionCard';
import { describeMembership } from '../../domain/membership';
import type { Entitlement } from '../../domain/models';
import { Button } from '../../components/Button';

interface MembershipCardProps {
  entitlement: Entitlement;
  onAction(kind: 'subscribe' | 'manage'): void;
}

export function MembershipCard({ entitlement, onAction }: MembershipCardProps) {
  const { title, detail, action } = describeMembership(entitlement);
  return (
    <ActionCard
      title={title}
      titleColor={entitlement.status === 'grace' ? 'warning' : 'text'}
      detail={detail}
      action={
        <Button
          label={action.label}
          variant="tinted"
          size="small"
          onPress={() => onAction(action.kind)}
        />
      }
    />
  );
}
