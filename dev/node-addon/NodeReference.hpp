#pragma once

#include <napi.h>

namespace pitchloom::node {

// Keeps any JavaScript value alive beyond its handle scope. Only the destructor may run outside
// the JavaScript thread, as JSI permits and Node-API does not.
class NodeReference {
 public:
  explicit NodeReference(Napi::Value value);
  NodeReference(const NodeReference&) = delete;
  NodeReference& operator=(const NodeReference&) = delete;
  ~NodeReference();

  // Empty after a weak reference's object has been collected.
  Napi::Value getValue() const;
  void makeWeak();

  // Makes every later destructor a no-op. Called before Node destroys the environment.
  static void abandonReferences();

 private:
  napi_env env_;
  napi_ref reference_ = nullptr;
  // Node-API 8 references hold only objects, so a primitive is stored at index 0 of an array.
  bool isBoxed_;
};

}  // namespace pitchloom::node
