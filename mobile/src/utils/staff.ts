import type { MemberRead } from '@/api/generated/api.schemas';

/** A member whose account has not been deleted. */
export type StaffMember = MemberRead & { name: string };
export type MemberStatus = 'active' | 'invited' | 'invitationFailed' | 'deactivated';

export function listStaff(members: MemberRead[]): StaffMember[] {
  return members.filter((member): member is StaffMember => member.name !== null);
}

export function getMemberStatus(member: MemberRead): MemberStatus {
  if (!member.active) {
    return 'deactivated';
  }
  if (member.has_signed_in) {
    return 'active';
  }
  return member.invitation_failed ? 'invitationFailed' : 'invited';
}

export function isLastActiveAdmin(member: MemberRead, members: MemberRead[]): boolean {
  const admins = members.filter(({ role, active }) => role === 'admin' && active);
  return admins.length === 1 && admins[0].id === member.id;
}
