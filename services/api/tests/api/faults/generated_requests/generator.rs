use std::collections::HashMap;

use rand::prelude::*;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use super::{records::Records, request::GeneratedRequest, values::*};
use crate::{security::operations::Operation, support::*};

const SEED: u64 = 1;
const NULL_PROBABILITY: f64 = 0.1;
const OPTIONAL_INPUT_PROBABILITY: f64 = 0.5;
const UNKNOWN_ID_PROBABILITY: f64 = 0.15;
/// The largest limit on a list, for an array whose schema states none.
const MAX_ITEM_COUNT: u64 = 200;
/// A longer list of ids exceeds the byte limit, which `body_limits` covers.
const MAX_OVERSIZED_ITEM_COUNT: u64 = 25_000;

/// Generates the requests of one operation.
pub struct Generator {
    /// The number of parameters and body fields.
    pub input_count: usize,
    random: StdRng,
    clients: Vec<ApiClient>,
    /// The ids and URLs of existing records, by input name.
    record_values: HashMap<&'static str, Vec<String>>,
    invalid_value_probability: f64,
}

fn get_body_schema(operation: &Operation) -> Option<&'static Value> {
    let content = operation.definition["requestBody"]["content"].as_object()?;
    Some(&content.values().next()?["schema"])
}

fn list_properties(
    schema: &'static Value,
) -> impl Iterator<Item = (&'static String, &'static Value)> {
    resolve_schema(schema)["properties"]
        .as_object()
        .into_iter()
        .flatten()
}

impl Generator {
    pub async fn create(operation: &Operation, records: &Records<'_>) -> Self {
        let fields = get_body_schema(operation)
            .into_iter()
            .flat_map(list_properties);
        let input_names: Vec<_> = operation
            .list_parameters()
            .map(|parameter| parameter.get_str("name"))
            .chain(fields.map(|(name, _)| name.as_str()))
            .collect();
        let mut record_values = HashMap::new();
        for name in &input_names {
            record_values.insert(*name, records.create_values(operation.path, name).await);
        }
        // Each operation has its own sequence, so a new route changes no other route's requests.
        let operation_hash = Uuid::new_v5(&Uuid::nil(), operation.format_name().as_bytes());
        Self {
            input_count: input_names.len(),
            random: StdRng::seed_from_u64(SEED ^ operation_hash.as_u64_pair().0),
            clients: records.list_callers(operation.path).await,
            record_values,
            invalid_value_probability: 0.0,
        }
    }

    pub fn generate_request(
        &mut self,
        operation: &Operation,
        invalid_value_probability: f64,
    ) -> GeneratedRequest {
        self.invalid_value_probability = invalid_value_probability;
        let mut parameters = Vec::new();
        for parameter in operation.list_parameters() {
            if parameter["required"] == true || self.random.random_bool(OPTIONAL_INPUT_PROBABILITY)
            {
                parameters.push((
                    parameter,
                    self.generate_value(parameter.get_str("name"), &parameter["schema"]),
                ));
            }
        }
        GeneratedRequest {
            client: self.clients.choose(&mut self.random).unwrap().clone(),
            parameters,
            body: get_body_schema(operation).map(|schema| self.generate_value("", schema)),
        }
    }

    /// Returns copies of `request` in which one value is oversized, each with that value's path.
    pub fn list_oversized_requests(
        &mut self,
        operation: &Operation,
        request: &GeneratedRequest,
    ) -> Vec<(String, GeneratedRequest)> {
        let mut requests = Vec::new();
        for parameter in operation.list_parameters() {
            let schema = &parameter["schema"];
            if schema["maxLength"].is_number() || schema["maximum"].is_number() {
                let mut request = request.clone();
                request.parameters.retain(|(other, _)| *other != parameter);
                request
                    .parameters
                    .push((parameter, create_oversized_scalar(schema).unwrap()));
                requests.push((parameter.get_str("name").to_owned(), request));
            }
        }
        if let (Some(schema), Some(body)) = (get_body_schema(operation), &request.body) {
            for (path, body) in self.list_oversized_values("body", schema, body.clone()) {
                requests.push((
                    path,
                    GeneratedRequest {
                        body: Some(body),
                        ..request.clone()
                    },
                ));
            }
        }
        requests
    }

    fn list_oversized_values(
        &mut self,
        name: &str,
        schema: &'static Value,
        valid_value: Value,
    ) -> Vec<(String, Value)> {
        let schema = resolve_schema(remove_null_variant(schema));
        let mut values =
            Vec::from_iter(create_oversized_scalar(schema).map(|value| (name.to_owned(), value)));
        for (field_name, field_schema) in list_properties(schema) {
            let field_value = self.generate_non_null_value(field_name, field_schema);
            for (path, value) in self.list_oversized_values(field_name, field_schema, field_value) {
                let object = merge_json(valid_value.clone(), json!({ field_name: value }));
                values.push((format!("{name}.{path}"), object));
            }
        }
        if let Some(item_schema) = schema.get("items") {
            let item = self.generate_non_null_value(name, item_schema);
            for (path, value) in self.list_oversized_values(name, item_schema, item) {
                values.push((path, json!([value])));
            }
            values.push((name.to_owned(), self.generate_oversized_array(name, schema)));
        }
        values
    }

    fn generate_oversized_array(&mut self, name: &str, schema: &'static Value) -> Value {
        let item_count = schema["maxItems"].as_u64().unwrap_or(MAX_ITEM_COUNT) * 10;
        let indexes = 0..item_count.min(MAX_OVERSIZED_ITEM_COUNT);
        // Texts differ from each other, because the server can remove duplicates before it counts.
        if schema["items"] == json!({ "type": "string" }) {
            return indexes.map(|index| format!("item {index}")).collect();
        }
        // The shortest of several items keeps the body within its byte limit.
        let items = (0..20).map(|_| self.generate_non_null_value(name, &schema["items"]));
        let shortest_item = items.min_by_key(|item| item.to_string().len()).unwrap();
        indexes.map(|_| shortest_item.clone()).collect()
    }

    fn generate_value(&mut self, name: &str, schema: &'static Value) -> Value {
        let is_nullable = schema["oneOf"].is_array() || schema["type"].is_array();
        if self.random.random_bool(self.invalid_value_probability) {
            self.choose_value(&list_invalid_values())
        } else if is_nullable && self.random.random_bool(NULL_PROBABILITY) {
            Value::Null
        } else {
            self.generate_non_null_value(name, schema)
        }
    }

    fn generate_non_null_value(&mut self, name: &str, schema: &'static Value) -> Value {
        let reference = remove_null_variant(schema);
        let schema = resolve_schema(reference);
        let record_value = self
            .record_values
            .get(name)
            .and_then(|values| values.choose(&mut self.random))
            .cloned();
        match (get_type_name(schema), record_value) {
            ("object", _) => self.generate_object(schema),
            ("array", _) => {
                let item_count = self
                    .random
                    .random_range(schema["minItems"].as_u64().unwrap_or(0)..=2);
                (0..item_count)
                    .map(|_| self.generate_value(name, &schema["items"]))
                    .collect()
            }
            (_, Some(value)) if !self.random.random_bool(UNKNOWN_ID_PROBABILITY) => json!(value),
            _ if schema["format"] == "uuid" => json!(Uuid::from_u128(self.random.random())),
            _ => self.choose_value(&list_valid_values(name, reference)),
        }
    }

    fn generate_object(&mut self, schema: &'static Value) -> Value {
        let mut object = Map::new();
        for (name, field_schema) in list_properties(schema) {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.random.random_bool(OPTIONAL_INPUT_PROBABILITY) {
                object.insert(name.clone(), self.generate_value(name, field_schema));
            }
        }
        object.into()
    }

    fn choose_value(&mut self, values: &Value) -> Value {
        values
            .as_array()
            .unwrap()
            .choose(&mut self.random)
            .unwrap()
            .clone()
    }
}
