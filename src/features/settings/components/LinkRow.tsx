import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";

import { Row } from "../../../components/Row";
import type { StackRoutes } from "../../../models/routes";

interface LinkRowProps extends Pick<
  ComponentProps<typeof Row>,
  "title" | "description" | "icon" | "iconColor"
> {
  route: Exclude<keyof StackRoutes, "AlarmEdit" | "AlarmSound">;
}

export function LinkRow({ route, ...props }: LinkRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(route)}
      {...props}
    />
  );
}
