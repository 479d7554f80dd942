import { NavigationContainer } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { Animated, Pressable } from 'react-native';
import { FeedHeader } from '../components/feed/FeedHeader';
import { FeedList } from '../components/feed/FeedList';
import { PostByline } from '../components/feed/PostByline';
import { PostCard } from '../components/feed/PostCard';
import { PostHeading } from '../components/feed/PostHeading';
import { Avatar } from '../components/ui/Avatar';
import { Chip } from '../components/ui/Chip';
import { Icon } from '../components/ui/Icon';
import { placeholderOf } from '../components/ui/photo-placeholder';
import { Text } from '../components/ui/Text';
import { Navigation } from './Navigation';
import { Tabs } from './Tabs';

/** A module runs when it is first named. This runs the Feed's while there is nothing yet to draw. */
export function loadFirstScreen(): unknown[] {
  return [
    [Icon, Text, Chip, Avatar, Image, Animated, Pressable, placeholderOf],
    [NavigationContainer, Navigation, Tabs, FlashList],
    [FeedHeader, FeedList, PostCard, PostHeading, PostByline],
  ];
}
