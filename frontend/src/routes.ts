import type { OrderKind } from '@nightlife/contract/enums';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Parties: undefined;
  Chats: undefined;
  Me: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Camera: { venueId?: string } | undefined;
  PostDetail: { postId: string };
  Venue: { venueId: string };
  Radar: undefined;
  FriendRequests: undefined;
  Activity: undefined;
  Invite: { userId: string };
  Profile: { userId: string; postId?: string };
  EditProfile: undefined;
  Settings: undefined;
  BlockedPeople: undefined;
  Privacy: undefined;
  MyLink: undefined;
  PartiesAttended: undefined;
  Party: { partyId: string };
  Chat: { conversationId: string };
  Members: { conversationId: string };
  Checkout: { partyId: string; kind: OrderKind };
  Orders: undefined;
  Order: { orderId: string };
  EditParty: { partyId?: string; venueId?: string } | undefined;
  Reservations: { partyId: string };
  Door: { partyId: string };
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how useNavigation() learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
