import { useT } from "../../assets/locales";
import { TypeRow } from "../../components/approvals/TypeRow";
import { RowGroup, Section } from "../../components/Card";
import { Screen, ScrollBody } from "../../components/Screen";
import { EmptyState, Loaded } from "../../components/States";
import {
  useApplicationTypes,
  useUnsavedForms,
} from "../../hooks/approvals/useApplications";
import { usePeople } from "../../hooks/usePeople";

export function ApplicationTypesScreen({ navigation }) {
  const t = useT();
  const people = usePeople();
  const types = useApplicationTypes();
  const unsaved = useUnsavedForms();
  return (
    <Screen title={t("approvals.new")}>
      <ScrollBody onRefresh={types.refresh}>
        <Loaded record={types}>
          {(all) =>
            all.length === 0 ? (
              <EmptyState
                icon="document-text-outline"
                title={t("approvals.empty.types.title")}
                message={t("approvals.empty.types.message")}
              />
            ) : (
              <Section title={t("approvals.chooseType")}>
                <RowGroup>
                  {all.map((type) => (
                    <TypeRow
                      key={type.id}
                      type={type}
                      findPerson={people.find}
                      unsaved={unsaved.some(
                        ({ id, typeId }) => !id && typeId === type.id,
                      )}
                      onPress={() =>
                        navigation.navigate("ApplicationForm", {
                          typeId: type.id,
                        })
                      }
                    />
                  ))}
                </RowGroup>
              </Section>
            )
          }
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
