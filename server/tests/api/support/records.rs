//! Builders of valid records, as JSON so that a test can also make them invalid.

use serde::Serialize;
use uuid::uuid;

use super::*;

pub const BENCH_PRESS_ID: Uuid = uuid!("deb7fb4e-e656-505c-8391-01f8eee53aa0");
pub const BACK_SQUAT_ID: Uuid = uuid!("16bfb716-a956-586f-bc9b-7b7f60d36d45");
pub const ASSISTED_DIP_ID: Uuid = uuid!("43962157-f63d-543a-94eb-5995025f9646");

#[derive(Clone, Debug)]
pub struct TestRecord {
    pub id: Uuid,
    pub kind: String,
    pub data: Value,
}

impl TestRecord {
    fn new(kind: &str, mut data: Value) -> Self {
        let id = Uuid::new_v4();
        data["id"] = json!(id);
        data["createdAt"] = json!("2025-03-03T10:00:00.000Z");
        data["updatedAt"] = json!("2025-03-03T10:00:00.000Z");
        data["deleted"] = json!(false);
        Self {
            id,
            kind: kind.to_owned(),
            data,
        }
    }

    pub fn from_json(record: &Value) -> Self {
        Self {
            id: serde_json::from_value(record["data"]["id"].clone()).unwrap(),
            kind: record["kind"].as_str().unwrap().to_owned(),
            data: record["data"].clone(),
        }
    }

    /// Returns a copy with `value` at the JSON `pointer`.
    pub fn with(&self, pointer: &str, value: impl Serialize) -> Self {
        let mut data = self.data.clone();
        *data.pointer_mut(pointer).unwrap() = json!(value);
        Self::from_json(&json!({ "kind": self.kind, "data": data }))
    }

    /// The URL path of a workout or post.
    pub fn path(&self) -> String {
        format!("/{}s/{}", self.kind, self.id)
    }
}

pub fn build_exercise(name: &str) -> TestRecord {
    let data = json!({
        "ownerId": Uuid::nil(),
        "name": name,
        "muscleGroup": "shoulders",
        "secondaryMuscles": ["triceps"],
        "equipment": "barbell",
        "measurementType": "weight_reps",
        "mediaIds": [],
        "isCustom": true,
        "sourceExerciseId": null,
        "archived": false,
    });
    TestRecord::new("exercise", data)
}

/// "Heavy Push": 3 × 5 bench press.
pub fn build_workout(visibility: &str) -> TestRecord {
    let data = json!({
        "ownerId": Uuid::nil(),
        "title": "Heavy Push",
        "description": null,
        "visibility": visibility,
        "scheduledWeekdays": [],
        "items": [build_item(BENCH_PRESS_ID, 0)],
        "sourceWorkoutId": null,
        "sourcePostId": null,
        "sourceAuthorHandle": null,
        "visibilityLocked": false,
        "assignedById": null,
        "assignedByName": null,
    });
    TestRecord::new("workout", data)
}

pub fn build_workout_of(exercise: &TestRecord, visibility: &str) -> TestRecord {
    build_workout(visibility).with("/items/0/exerciseId", exercise.id)
}

pub fn build_item(exercise_id: Uuid, position: i32) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "exerciseId": exercise_id,
        "position": position,
        "targetSets": 3,
        "targetReps": 5,
        "targetDurationSec": null,
        "targetWeightKg": null,
        "enteredUnit": "kg",
        "restSec": null,
        "note": null,
        "supersetGroup": null,
    })
}

/// 58 minutes, with one set of bench press at 100 kg × 5.
pub fn build_session() -> TestRecord {
    let data = json!({
        "userId": Uuid::nil(),
        "workoutId": null,
        "title": "Monday",
        "note": null,
        "startedAt": "2025-03-03T09:00:00.000Z",
        "endedAt": "2025-03-03T09:58:00.000Z",
        "utcOffsetMinutes": 330,
        "exercises": [build_session_exercise(BENCH_PRESS_ID, &[build_set(100.0, 5)])],
        "personalBests": [],
        "importId": null,
    });
    TestRecord::new("session", data)
}

pub fn build_session_exercise(exercise_id: Uuid, sets: &[Value]) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "exerciseId": exercise_id,
        "note": null,
        "restSec": null,
        "supersetGroup": null,
        "sets": sets,
    })
}

pub fn build_set(weight_kg: f64, reps: i32) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "index": 0,
        "setType": "normal",
        "weightKg": weight_kg,
        "enteredUnit": "kg",
        "reps": reps,
        "durationSec": null,
        "distanceMeters": null,
        "rpe": null,
        "estMaxKg": null,
        "done": true,
        "completedAt": "2025-03-03T09:10:00.000Z",
    })
}

/// Like `build_session`, with an estimated-max personal best of `value` for its set.
pub fn build_session_with_personal_best(value: f64) -> TestRecord {
    let session = build_session();
    let personal_best = json!({
        "exerciseId": BENCH_PRESS_ID,
        "setLogId": session.data["exercises"][0]["sets"][0]["id"],
        "kind": "estimated_max",
        "value": value,
        "previousValue": 110.0,
        "weightKg": 100.0,
        "enteredUnit": "kg",
        "reps": 5,
    });
    session.with("/personalBests", [personal_best])
}

pub fn build_body_entry() -> TestRecord {
    let data = json!({
        "userId": Uuid::nil(),
        "date": "2025-03-03",
        "weightKg": 81.6466,
        "enteredUnit": "lb",
        "photoMediaId": null,
        "note": "Morning, fasted",
        "shared": false,
        "importId": null,
    });
    TestRecord::new("body_entry", data)
}

/// A post of the type that fits `source`. The server drops the fields of the other types.
pub fn build_post(source: &TestRecord, visibility: &str) -> TestRecord {
    let post_type = match source.kind.as_str() {
        "exercise" => "graph",
        "body_entry" => "timeline",
        kind => kind,
    };
    let data = json!({
        "authorId": Uuid::nil(),
        "type": post_type,
        "refId": source.id,
        "visibility": visibility,
        "caption": null,
        "title": "Chest Day",
        "mediaId": null,
        "graph": { "metric": "estimated_max", "range": "one_year", "latestValue": 168, "gain": 26 },
        "timelineParts": { "photo": true, "weight": true, "note": true },
    });
    TestRecord::new("post", data)
}
