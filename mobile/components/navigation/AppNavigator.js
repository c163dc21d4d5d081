import { PRODUCT_NAME } from '@naboplass/domain/product';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigationRef } from '../../utils/navigationRef';
import { linking } from './linking';
import { STACK_SCREENS } from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => PRODUCT_NAME };

export default function AppNavigator() {
  return (
    <NavigationContainer ref={navigationRef} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
