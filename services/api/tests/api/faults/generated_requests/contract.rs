use std::collections::HashMap;

use boon::{Compiler, SchemaIndex, Schemas};
use serde_json::{Map, json};

use super::request::GeneratedRequest;
use crate::{
    security::operations::{DOCUMENT, Operation, list_operations},
    support::*,
};

const SCHEMA_URL: &str = "file:///responses.json";

/// The compiled schemas of the documented JSON responses.
pub struct Contract {
    schemas: Schemas,
    indexes: HashMap<String, SchemaIndex>,
}

fn format_schema_key(operation: &Operation, status: &str) -> String {
    format!("{}_{status}", operation.definition.get_str("operationId"))
}

impl Contract {
    pub fn compile() -> Self {
        let mut definitions = Map::new();
        for operation in list_operations() {
            for (status, response) in operation.definition["responses"].as_object().unwrap() {
                if let Some(schema) = response["content"]["application/json"].get("schema") {
                    definitions.insert(format_schema_key(&operation, status), schema.clone());
                }
            }
        }
        let mut compiler = Compiler::new();
        compiler.enable_format_assertions();
        let resource = json!({ "components": DOCUMENT["components"], "$defs": definitions });
        compiler.add_resource(SCHEMA_URL, resource).unwrap();

        let (mut schemas, mut indexes) = (Schemas::new(), HashMap::new());
        for (key, _) in definitions {
            let index = compiler.compile(&format!("{SCHEMA_URL}#/$defs/{key}"), &mut schemas);
            indexes.insert(key, index.unwrap());
        }
        Self { schemas, indexes }
    }

    /// Accepts a documented success or a 4xx, whose body matches its schema.
    pub fn check_response(
        &self,
        operation: &Operation,
        request: &GeneratedRequest,
        response: &ApiResponse,
    ) -> Result<(), String> {
        let describe_failure = |cause: &str| {
            format!(
                "{cause}: {}",
                request.describe_exchange(operation, response)
            )
        };
        let status = match response.status {
            400..500 => "default".to_owned(),
            status => status.to_string(),
        };
        if response.status >= 500 || operation.definition["responses"][&status].is_null() {
            return Err(describe_failure("unexpected status"));
        }
        let Some(index) = self.indexes.get(&format_schema_key(operation, &status)) else {
            return Ok(());
        };
        self.schemas
            .validate(&response.body, *index)
            .map_err(|error| describe_failure(&format!("{error:#}")))
    }
}
