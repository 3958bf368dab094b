use crewgrid_dev::files::create_pdf;
use reqwest::multipart::{Form, Part};
use serde_json::Value;
use url::form_urlencoded::byte_serialize;

use crate::{security::operations::Operation, support::*};

#[derive(Clone)]
pub struct GeneratedRequest {
    pub client: ApiClient,
    /// Each parameter's definition and value.
    pub parameters: Vec<(&'static Value, Value)>,
    pub body: Option<Value>,
}

fn format_text(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

fn encode_parameter(value: &Value) -> String {
    byte_serialize(format_text(value).as_bytes()).collect()
}

impl GeneratedRequest {
    /// Returns the name and encoded value of each parameter in `location`.
    fn list_parameters(&self, location: &str) -> impl Iterator<Item = (&str, String)> {
        self.parameters
            .iter()
            .filter(move |(definition, _)| definition["in"] == location)
            .map(|(definition, value)| (definition.get_str("name"), encode_parameter(value)))
    }

    fn format_path(&self, operation: &Operation) -> String {
        let mut path = operation.path.to_owned();
        for (name, value) in self.list_parameters("path") {
            path = path.replace(&format!("{{{name}}}"), &value);
        }
        let query: Vec<_> = self
            .list_parameters("query")
            .map(|(name, value)| format!("{name}={value}"))
            .collect();
        format!("{path}?{}", query.join("&"))
    }

    pub async fn send(&self, operation: &Operation) -> ApiResponse {
        let mut request = self
            .client
            .build_request(operation.method.clone(), self.format_path(operation));
        for (name, value) in self.list_parameters("header") {
            request = request.header(name, value);
        }
        send_request(match &self.body {
            Some(body) if operation.path == "/media" => {
                let file =
                    Part::bytes(create_pdf(&["CV"])).file_name(encode_parameter(&body["file"]));
                request.multipart(
                    Form::new()
                        .text("purpose", format_text(&body["purpose"]))
                        .part("file", file),
                )
            }
            Some(body) => request.json(body),
            None => request,
        })
        .await
    }

    pub fn describe_exchange(&self, operation: &Operation, response: &ApiResponse) -> String {
        format!(
            "{} {:.300} {:.500} returned {} {:.300}",
            operation.method,
            self.format_path(operation),
            self.body.as_ref().map(Value::to_string).unwrap_or_default(),
            response.status,
            String::from_utf8_lossy(&response.bytes),
        )
    }
}
