use chrono::TimeDelta;

use super::{
    relationship::{ConnectionState, Relationship},
    types::{ConnectionDirection, ConnectionStatus},
};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// How long after a decline its requester cannot send another request.
pub const DECLINE_COOLDOWN: TimeDelta = TimeDelta::days(30);

/// Returns the status that a request gives the pair: `Accepted` if it crosses one in the other
/// direction, and otherwise `Pending`.
pub fn decide_request_status(relationship: &Relationship) -> ApiResult<ConnectionStatus> {
    match (relationship.connection_state, relationship.retry_at) {
        (ConnectionState::Incoming, _) => Ok(ConnectionStatus::Accepted),
        (ConnectionState::Connected, _) => Err(ApiError::conflict("You are already connected.")),
        (ConnectionState::Outgoing, _) => Err(ApiError::conflict(
            "You have already sent this member a request.",
        )),
        (ConnectionState::None, Some(retry_at)) => {
            let message = format!(
                "Your last request was not accepted. Try again after {}.",
                retry_at.format("%-d %b %Y")
            );
            Err(ApiError::new(ErrorCode::ConnectionCooldown, message).with_retry_at(retry_at))
        }
        (ConnectionState::None, None) => Ok(ConnectionStatus::Pending),
    }
}

/// Checks that the caller, who sees the request in `direction`, may give it `new_status`. Repeating
/// a change is allowed, so that a client can retry after a lost response.
pub fn check_transition(
    status: ConnectionStatus,
    direction: ConnectionDirection,
    new_status: ConnectionStatus,
) -> ApiResult<()> {
    let is_withdrawal = new_status == ConnectionStatus::Withdrawn;
    if is_withdrawal && direction == ConnectionDirection::Incoming {
        return Err(ApiError::forbidden(
            "Only the member who sent this request can withdraw it.",
        ));
    }
    if !is_withdrawal && direction == ConnectionDirection::Outgoing {
        return Err(ApiError::forbidden(
            "Only the member who received this request can answer it.",
        ));
    }
    if status != ConnectionStatus::Pending && status != new_status {
        return Err(ApiError::conflict(
            "This request is no longer waiting for an answer.",
        ));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::{
        ConnectionDirection::{Incoming, Outgoing},
        ConnectionStatus::{Accepted, Declined, Pending, Withdrawn},
        *,
    };

    fn create_relationship_in_cooldown(connection_state: ConnectionState) -> Relationship {
        Relationship {
            following: false,
            connection_state,
            connection_id: None,
            retry_at: Some("2027-02-07T10:00:00Z".parse().unwrap()),
            can_message: true,
        }
    }

    #[test]
    fn cooldown_error_names_the_date() {
        let relationship = create_relationship_in_cooldown(ConnectionState::None);

        let error = decide_request_status(&relationship).unwrap_err();

        assert!(error.message.ends_with("Try again after 7 Feb 2027."));
    }

    #[test]
    fn crossed_request_is_accepted_during_a_cooldown() {
        let relationship = create_relationship_in_cooldown(ConnectionState::Incoming);

        assert_eq!(decide_request_status(&relationship).unwrap(), Accepted);
    }

    #[test]
    fn transition_by_the_wrong_member_is_forbidden() {
        for (direction, new_status) in [
            (Outgoing, Accepted),
            (Outgoing, Declined),
            (Incoming, Withdrawn),
        ] {
            let error = check_transition(Pending, direction, new_status).unwrap_err();
            assert_eq!(error.code, ErrorCode::Forbidden);
        }
    }

    #[test]
    fn closed_request_cannot_change_its_status() {
        for (status, direction, new_status) in [
            (Withdrawn, Incoming, Accepted),
            (Declined, Incoming, Accepted),
            (Accepted, Incoming, Declined),
            (Declined, Outgoing, Withdrawn),
        ] {
            let error = check_transition(status, direction, new_status).unwrap_err();
            assert_eq!(error.code, ErrorCode::Conflict);
        }
    }
}
