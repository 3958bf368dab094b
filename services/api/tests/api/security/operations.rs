//! The operations of `openapi.json`, so that a test also covers routes that are added later.

use std::sync::LazyLock;

use reqwest::Method;
use serde_json::Value;

pub static DOCUMENT: LazyLock<Value> = LazyLock::new(|| {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap()
});

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    pub definition: &'static Value,
}

impl Operation {
    pub fn format_name(&self) -> String {
        format!("{} {}", self.method, self.path)
    }

    /// Returns the path with `id` in place of each path parameter.
    pub fn build_path(&self, id: &str) -> String {
        let segments = self.path.split('/');
        let segments = segments.map(|segment| {
            if segment.starts_with('{') {
                id
            } else {
                segment
            }
        });
        segments.collect::<Vec<_>>().join("/")
    }

    pub fn list_parameters(&self) -> impl Iterator<Item = &'static Value> + use<> {
        self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten()
    }

    pub fn has_parameter(&self, name: &str) -> bool {
        self.list_parameters()
            .any(|parameter| parameter["name"] == name)
    }

    /// Whether this is a GET whose only required inputs are the ids in its path.
    pub fn is_read_by_id(&self) -> bool {
        self.method == Method::GET
            && self.path.contains('{')
            && self
                .list_parameters()
                .all(|parameter| parameter["in"] == "path" || parameter["required"] != true)
    }
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                method,
                path,
                definition,
            });
        }
    }
    operations
}
